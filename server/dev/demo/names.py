from collections.abc import Iterator
from itertools import cycle

from dev.demo.context import DemoContext

# Disjoint from the given names of the users and of the featured doctors.
GIVEN_NAMES = """
Aarti Abhay Aditi Aditya Ajay Akhila Alok Ambika Amit Anand Ananya Anil Anjali Aparna Archana Arvind Ashok
Ayesha Balaji Bharat Bhavana Bindu Chaitra Chandan Charu Chetan Darshan Deepak Deepika Dev Dinesh Divya
Elizabeth Esha Faisal Farhan Fatima Ganesh Gautam Gayatri Geeta Girish Govind Harini Harish Hema Hemant Indira
Irfan Jacob Jagdish Janaki Jaya Jayant John Jyoti Kalpana Kamal Kavita Keerthi Kiran Kishore Krishna Lakshmi
Lalita Latha Lokesh Madhav Madhuri Mahesh Malini Manasa Manjunath Manoj Maria Megha Mihir Mohan Murali Namrata
Nandini Naresh Nasreen Naveen Neeraj Nirmala Nisha Nitin Padma Pallavi Pavan Philip Pooja Pradeep Prakash
Pranav Preeti Radhika Raghav Rajesh Rakesh Ramya Rashmi Ravi Rekha Renuka Ritu Rohan Roopa Sachin Sahana
Salman Sameer Sandhya Sanjay Santosh Savita Seema Shalini Shankar Sharath Shilpa Shreya Shruti Siddharth Smita
Sneha Sridhar Sudha Sumitra Sunil Suresh Susan Swati Tanvi Tara Tejas Uday Uma Usha Vandana Varun Veena Vidya
Vijay Vinay Vishal Vivek Yamini Yash Yusuf Zoya Zubair
"""
FAMILY_NAMES = """
Acharya Agarwal Ahmed Banerjee Chandra D'Souza Deshpande Fernandes George Gupta Jain Joshi Khan Krishnan
Kulkarni Kumar Mathew Mukherjee Murthy Naidu Naik Narayan Pai Pillai Prabhu Prasad Raghavan Reddy Sastry
Shah Shenoy Singh Srinivasan Subramaniam Varma Venkatesh
"""
BUSINESS_NAMES = """
Aarogya Amrutha Ashraya Banyan Cauvery Chinmaya Greenfield Gulmohar Hillside Jacaranda Jeevan Lotus Nandi
Neem Parkside Prerana Samarth Sandalwood Sanjeevini Shanti Silver Spandana Sunrise Tulsi Vaibhav
"""


def generate_doctor_names(context: DemoContext) -> Iterator[str]:
    """Yield distinct names. A given name recurs only after all others, so no territory has it twice."""
    given_names, family_names = GIVEN_NAMES.split(), FAMILY_NAMES.split()
    context.random.shuffle(given_names)
    family_names_by_given_name = {
        name: context.random.sample(family_names, len(family_names)) for name in given_names
    }
    for given_name in cycle(given_names):
        yield f"Dr. {given_name} {family_names_by_given_name[given_name].pop()}"


def draw_business_names(context: DemoContext, business_types: list[str], name_count: int) -> list[str]:
    """Return `name_count` distinct names such as "Lotus Pharmacy"."""
    prefixes = context.random.sample(BUSINESS_NAMES.split(), name_count)
    return [f"{prefix} {context.random.choice(business_types)}" for prefix in prefixes]
